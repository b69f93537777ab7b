async function launchWith(dsn) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  const { startCrashReports, reportCrash } = await import('./crashReports');
  const crash = new Error('At launch');
  startCrashReports();
  reportCrash(crash);
  await new Promise(setImmediate);
  return { crash, Sentry: await import('@sentry/react-native') };
}

afterAll(() => delete process.env.EXPO_PUBLIC_SENTRY_DSN);

it('reports a crash that comes before Sentry has loaded, with nothing about the member', async () => {
  const { crash, Sentry } = await launchWith('https://key@sentry.invalid/1');
  expect(Sentry.captureException).toHaveBeenCalledWith(crash);

  const [{ beforeSend, ...options }] = Sentry.init.mock.calls[0];
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0, enableNative: false });
  const event = {
    message: 'At launch',
    user: { id: '1' },
    request: { url: '/#id_token=1' },
    breadcrumbs: [{}],
  };
  expect(beforeSend(event)).toEqual({ message: 'At launch' });
});

it('leaves Sentry alone without a DSN', async () => {
  const { Sentry } = await launchWith('');
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
