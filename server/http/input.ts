import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import { invalidInput } from '@/domain/errors';
import { idField } from '@/domain/fields';
import { ApiError } from './apiError';

/** Holds a full batch of records, each with the longest note. */
export const JSON_BYTES_MAX = 1024 * 1024;
const JSON_DEPTH_MAX = 16;

/** For a route with an `:id`. */
export const idParamSchema = z.object({ id: idField });

/** Gives the checked value, or throws a 422 that names the field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { data, error } = schema.safeParse(input);
  if (error) throw new ApiError('invalid_input', invalidInput(error).message);
  return data;
}

/** Reads `application/json` only, so an upload's body is left for its route. */
export function jsonBody(limit = JSON_BYTES_MAX): RequestHandler {
  const parse = express.json({ limit });
  return (req, res, next) =>
    parse(req, res, (error?: unknown) => {
      if (error || !nestsDeeperThan(JSON_DEPTH_MAX, req.body)) return next(error);
      next(new ApiError('invalid_input', `JSON may nest at most ${JSON_DEPTH_MAX} levels deep.`));
    });
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}
