import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { PREVIEW_PORT, ROOT_DIRECTORY, SERVER_BINARY } from './environment';

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'browser');
const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.expo', 'export');

const runCommand = promisify(execFile);

async function buildServer(): Promise<void> {
  await runCommand('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
  });
}

/** Without minification, the export is faster and a page error has a readable stack. */
async function exportPreview(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  await runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
  });
}

/** Builds the dev server and serves the browser preview. Returns the teardown. */
export default async function setUpSuite(): Promise<() => void> {
  if (!process.env.E2E_SKIP_BUILD) await Promise.all([buildServer(), exportPreview()]);

  const previewServer = express()
    .use(express.static(EXPORT_DIRECTORY))
    .get('/blank', (_, response) => response.send('<!doctype html>'))
    .get('/*route', (_, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(PREVIEW_PORT, 'localhost');
  await once(previewServer, 'listening');
  return () => previewServer.close();
}
