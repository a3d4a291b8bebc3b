/** The request's bearer token, or an empty string. */
export const bearerToken = ({ headers }) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
