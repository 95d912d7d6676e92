declare const stopStack: () => Promise<void>;

export default function tearDownStack() {
  return stopStack();
}
