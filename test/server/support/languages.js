/** Sends a driver's request with `language` as its Accept-Language. A `body` makes it a POST. */
export function requestInLanguage(server, { token }, language, path, body) {
  return fetch(server.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${token}`, 'Accept-Language': language },
    body: JSON.stringify(body),
  });
}
