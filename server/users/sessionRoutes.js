import { PASSWORD_LENGTH, ROLES } from '../../rules/access/credentials.js';
import { invalidInput } from '../errors.js';
import {
  boolean,
  input,
  line,
  noContent,
  oneOf,
  orNull,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';
import { signInWithCode } from './oneTimeCodes.js';
import {
  changePassword,
  closeSession,
  mayResetPassword,
  signInWithPassword,
  userOf,
} from './sessions.js';
import { LONGEST_EMAIL, toUserRecord } from './users.js';

const user = record({
  id: string,
  email: string,
  name: orNull(string),
  role: oneOf(ROLES),
  createdAt: time,
});
const email = line(LONGEST_EMAIL);
const password = { ...string, maxLength: PASSWORD_LENGTH.max };
const installationId = { ...line(100), minLength: 1, description: 'Names the device' };

// Every browser calls itself Mozilla, and the phone app does not.
const isDesktopBrowser = ({ headers: { 'user-agent': agent = '' } }) =>
  agent.startsWith('Mozilla/') && !/Android|Mobile/.test(agent);

export default function sessionRoutes(app, { database, mailer, limits }) {
  const signIn = {
    summary: 'Sign in with a password or a one-time code',
    security: [],
    body: input({ email, password, code: line(40), installationId }, ['email']),
    response: replies({ 200: record({ token: string, user }) }),
  };
  app.post('/sessions', { schema: signIn }, async (request) => {
    const { body } = request;
    if ((body.password ?? body.code) === undefined) {
      throw invalidInput('The body must have a password or a code');
    }
    const check = body.password === undefined ? signInWithCode : signInWithPassword;
    const device = { installationId: body.installationId, onPhone: !isDesktopBrowser(request) };
    return limits.signIn(request, () => check(database, { ...body, device }));
  });

  const methods = {
    summary: 'Whether this server can e-mail a one-time code',
    security: [],
    response: replies({ 200: record({ emailAvailable: boolean }) }),
  };
  app.get('/sign-in-methods', { schema: methods }, () => ({ emailAvailable: Boolean(mailer) }));

  const askForCode = {
    summary: 'E-mail a one-time code. The reply does not tell whether the address is known',
    security: [],
    body: input({ email }, ['email']),
    response: replies({ 202: record({}) }),
  };
  app.post('/one-time-codes', { schema: askForCode }, async (request, reply) => {
    await limits.requestCode(request);
    mailer?.sendCode(request.body.email);
    return reply.code(202).send({});
  });

  const current = {
    summary: 'Who is signed in',
    response: replies({
      200: record({ user, mayResetPassword: boolean, emailAvailable: boolean }),
    }),
  };
  app.get('/sessions/current', { schema: current }, async ({ session }) => ({
    user: toUserRecord(await userOf(database, session)),
    mayResetPassword: mayResetPassword(database, session),
    emailAvailable: Boolean(mailer),
  }));

  const signOut = { summary: 'Sign out', response: replies({ 204: noContent }) };
  app.delete('/sessions/current', { schema: signOut }, async ({ session }, reply) => {
    await closeSession(database, session);
    return reply.code(204).send();
  });

  const newPassword = {
    summary: "Set a password, and end the user's other sessions",
    body: input({ password, currentPassword: password }, ['password']),
    response: replies({ 204: noContent }),
  };
  app.put('/password', { schema: newPassword }, async (request, reply) => {
    await limits.changePassword(request, () =>
      changePassword(database, request.session, request.body),
    );
    return reply.code(204).send();
  });
}
