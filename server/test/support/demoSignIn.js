import { Client } from './client.js';

/** The value that `vmm demo` printed after a label. */
export const printed = ({ stdout }, label) => new RegExp(`${label}: +(\\S+)`).exec(stdout)[1];

/** A device that has signed in with what the running demo `{url, stdout}` printed. */
export async function signInToDemo(demo) {
  const signIn = { email: printed(demo, 'E-mail'), password: printed(demo, 'Password') };
  const { token } = await new Client(() => demo.url).call('POST', '/sessions', signIn);
  return new Client(() => demo.url, token);
}
