import { startStack } from './stack';

export default async function setUpStack() {
  const { appUrl, stopStack } = await startStack();
  process.env.E2E_APP_URL = appUrl;
  Object.assign(globalThis, { stopStack });
}
