import type { Server } from 'node:http';
import type { Router } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AccessTokens } from './auth/accessTokens';
import type { Settings } from './settings';

export interface Dependencies {
  pool: Pool;
  settings: Settings;
  logger: Logger;
  tokens: AccessTokens;
  /** For a feature that takes WebSocket upgrades. */
  httpServer: Server;
}

export interface Feature {
  router: Router;
  /** Ends what would outlive the requests, such as sockets and timers. The pool is still open. */
  close?: () => Promise<void>;
}
