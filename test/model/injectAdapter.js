/** An axios adapter that hands requests to a world's real server in this process, with no socket. */
export const injectAdapter = (world) =>
  async function adapter(config) {
    const params = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
    const { statusCode: status, body: data } = await world.service.app.inject({
      method: config.method,
      url: `${config.baseURL}${config.url}?${new URLSearchParams(params)}`,
      headers: { authorization: config.headers.Authorization },
      payload: config.data,
    });
    if (status >= 400) throw new Error(`${config.method} ${config.url}: ${status} ${data}`);
    return { status, data, headers: {}, config };
  };
