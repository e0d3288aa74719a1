import { Router } from 'express';
import { createAssertion, createCredential } from './softwareAuthenticator';

export function createPasskeyRouter(): Router {
  const router = Router();
  router.post('/passkeys/create', (request, response) => {
    response.json(createCredential(request.body));
  });
  router.post('/passkeys/get', (request, response) => {
    response.json(createAssertion(request.body));
  });
  return router;
}
