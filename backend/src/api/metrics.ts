import express, { type Express } from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Served on its own port, so that the public listener never exposes it. */
export function createMetricsApp(registry: Registry): Express {
  collectDefaultMetrics({ register: registry });
  return express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
