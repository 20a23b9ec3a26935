/** Signs a browser context in without the form: the session's cookie, and the member that the app remembers. */
export async function signInContext(context, { email, password }) {
  const answer = await context.request.post('/api/v1/auth/signin', {
    data: { email, password, cookie: true },
  });
  if (!answer.ok()) throw new Error(`Signing in ${email} failed: ${await answer.text()}`);
  const { user } = await answer.json();
  // Only the first load is seeded, so that a later sign-out holds.
  await context.addInitScript((member) => {
    if (globalThis.location.protocol.startsWith('http') && !localStorage.getItem('rung.member'))
      localStorage.setItem('rung.member', JSON.stringify(member));
  }, user);
}
