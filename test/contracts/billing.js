const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * What the app expects of any Billing adapter. `createAccount` gives a store account that has
 * bought nothing:
 *
 *   connect()          an adapter for that account, as after a new install
 *   pass(ms)           moves the store's clock on
 *   endSubscription()  as when the user cancels and the paid period runs out
 *   answer(how)        makes the store 'refuse', 'fail' (be unreachable), or be 'normal' again
 */
export function describeBillingContract(name, createAccount) {
  describe(`${name} keeps the Billing contract`, () => {
    let account;
    let billing;

    beforeEach(async () => {
      account = await createAccount();
      billing = await account.connect();
    });

    test('a new account is free, and restoring it is no error', async () => {
      const free = { tier: 'free', expiresAt: null, trialUsed: false };
      expect(await billing.getStatus()).toMatchObject(free);
      expect(await billing.restore()).toMatchObject(free);
    });

    test('an offer, if there is one, has all that the Pro sheet must show', async () => {
      const { offer } = await billing.getStatus();
      const [text, link] = [expect.stringMatching(/\S/), expect.stringMatching(/^https:\/\//)];
      const complete = { price: text, period: text, termsUrl: link, privacyUrl: link };
      expect(offer).toEqual(offer && complete);
    });

    test('a trial lasts 14 days', async () => {
      const { expiresAt, ...status } = await billing.startTrial();
      expect(status).toMatchObject({ tier: 'trial', trialUsed: true });
      expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(14, 1);

      await account.pass(13 * DAY_MS);
      expect(await billing.getStatus()).toMatchObject({ tier: 'trial', expiresAt });
      await account.pass(DAY_MS);
      expect(await billing.getStatus()).toMatchObject({ tier: 'free', trialUsed: true });
    });

    test('there is one trial, also after a new install', async () => {
      await billing.startTrial();
      await account.pass(15 * DAY_MS);
      const reinstalled = await account.connect();
      await expect(reinstalled.startTrial()).rejects.toMatchObject({ code: 'refused' });
    });

    test('a subscription renews, and is restored after a new install', async () => {
      expect(await billing.subscribe()).toMatchObject({ tier: 'pro' });
      await account.pass(400 * DAY_MS);
      expect(await (await account.connect()).restore()).toMatchObject({ tier: 'pro' });
    });

    test('a subscription that has ended leaves the free tier', async () => {
      await billing.subscribe();
      await account.endSubscription();
      expect(await billing.getStatus()).toMatchObject({ tier: 'free' });
    });

    test.each(['startTrial', 'subscribe'])('a refused %s changes nothing', async (call) => {
      await account.answer('refuse');
      await expect(billing[call]()).rejects.toMatchObject({ code: 'refused' });
      await account.answer('normal');
      expect(await billing.getStatus()).toMatchObject({ tier: 'free', trialUsed: false });
    });

    test.each(['getStatus', 'startTrial', 'subscribe', 'restore'])(
      'with the store out of reach, %s rejects and guesses nothing',
      async (call) => {
        await account.answer('fail');
        const [{ reason }] = await Promise.allSettled([billing[call]()]);
        expect(reason).toBeInstanceOf(Error);
        expect(['refused', 'cancelled']).not.toContain(reason.code);
      },
    );
  });
}
