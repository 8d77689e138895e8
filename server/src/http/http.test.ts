import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { refusal, scratchFolder, useTestServer } from '../testing';
import { REQUESTS_PER_MINUTE } from './access';

const folder = scratchFolder();
const WEB_DIR = join(folder, 'web');
const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = 'console.log("app");'.repeat(200);
const SCRIPT_NAME = `index-${'0a'.repeat(16)}.js`;

beforeAll(() => {
  mkdirSync(join(WEB_DIR, 'assets'), { recursive: true });
  writeFileSync(join(WEB_DIR, 'index.html'), PAGE);
  writeFileSync(join(WEB_DIR, 'assets', SCRIPT_NAME), SCRIPT);
  writeFileSync(join(folder, 'private.txt'), 'not for the web');
});
const server = useTestServer({ settings: { WEB_DIR } });

describe('the API', () => {
  it.each([
    ['{"email":', 'application/json', 400, 'invalid_json'],
    ['email=a@example.org', 'application/x-www-form-urlencoded', 400, 'invalid_json'],
    ['', 'application/json', 422, 'invalid_input'],
    ['{"email":"anna"}', 'application/json; charset=utf-8', 422, 'invalid_email'],
    [`"${'x'.repeat(1_100_000)}"`, 'application/json', 413, 'body_too_large'],
  ])('refuses body %# in the error format', async (payload, type, status, code) => {
    const headers = { 'content-type': type };
    const answer = await server.app.inject({ method: 'POST', url: '/auth/code', headers, payload });
    expect([answer.statusCode, answer.json().error.code]).toEqual([status, code]);
  });

  it('takes a content type with no body where none is needed', async () => {
    const runner = await server.signIn();
    const headers = { 'content-type': 'application/json' };
    expect((await runner.send('POST', '/auth/sign-out', undefined, headers)).status).toBe(204);
  });

  it('refuses unknown and undecodable paths in the error format', async () => {
    expect(await server.nobody.get('/nothing')).toMatchObject(refusal(404, 'not_found'));
    expect(await server.nobody.post('/nothing')).toMatchObject(refusal(404, 'not_found'));
    expect(await server.nobody.get('/routes/%E0%A4%A')).toMatchObject(
      refusal(422, 'invalid_input'),
    );
  });

  it('keeps answers out of caches and frames, and away from other origins', async () => {
    const origin = { origin: 'https://example.org' };
    const { headers } = await (await server.signIn()).send('GET', '/me', undefined, origin);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('limits each user’s requests apart from the others’', async () => {
    const [busy, other] = [await server.signIn(), await server.signIn()];
    const batch = () => Promise.all(Array.from({ length: 100 }, () => busy.get('/routes')));
    for (let sent = 0; sent < REQUESTS_PER_MINUTE; sent += 100) {
      expect((await batch()).filter(({ status }) => status === 429)).toEqual([]);
    }
    const refused = await busy.get('/me');
    expect(refused).toMatchObject(refusal(429, 'too_many_requests'));
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await other.get('/me')).status).toBe(200);
  });

  it('describes itself', async () => {
    const { paths } = (await server.nobody.get('/openapi.json')).body;
    const upload = paths['/routes'].post;
    expect(upload.requestBody.content['application/json'].schema.required).toContain('points');
    expect(upload.security).toEqual([{ bearer: [] }]);
    expect(paths['/auth/code'].post.security).toEqual([]);
    expect(paths['/health'].get.responses[204].content).toBeUndefined();
  });
});

describe('the browser build', () => {
  const open = (url: string) => server.app.inject({ url, headers: { accept: 'text/html,*/*' } });

  it.each(['/', '/discover', '/run/file.gpx-1?tab=map', '/assets'])('opens at %s', async (url) => {
    const { body, headers } = await open(url);
    expect(body).toBe(PAGE);
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  it('is compressed, and cached where a name has a hash', async () => {
    const url = `/assets/${SCRIPT_NAME}`;
    const answer = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    expect(gunzipSync(answer.rawPayload).toString()).toBe(SCRIPT);
    expect(answer.headers['cache-control']).toContain('immutable');
  });

  it('has no missing script, nothing outside its folder, and does not shadow the API', async () => {
    expect((await server.nobody.get('/assets/old.js')).status).toBe(404);
    for (const url of ['/..%2Fprivate.txt', '/%00']) {
      expect((await server.nobody.get(url)).status).toBe(404);
    }
    expect((await open('/me')).statusCode).toBe(401);
  });
});
