/** An object was used after its account signed out or the app's stores were disposed. */
export class DisposedError extends Error {
  constructor(objectName: string) {
    super(`${objectName} is disposed`);
    this.name = 'DisposedError';
  }
}
