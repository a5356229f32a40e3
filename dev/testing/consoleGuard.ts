const errorSpy = jest.spyOn(console, 'error');
const warningSpy = jest.spyOn(console, 'warn');

// The spies still print, and a test that logs an error or a warning fails.
afterEach(() => {
  expect(errorSpy).not.toHaveBeenCalled();
  expect(warningSpy).not.toHaveBeenCalled();
});

/** Runs `action`, and asserts that it logs exactly one error, which matches `expectedMessage`. */
export async function expectLoggedError(
  expectedMessage: RegExp,
  action: () => Promise<void>,
): Promise<void> {
  errorSpy.mockImplementationOnce(() => {});
  await action();
  expect(errorSpy.mock.calls.map(String)).toEqual([
    expect.stringMatching(expectedMessage),
  ]);
  errorSpy.mockClear();
}
