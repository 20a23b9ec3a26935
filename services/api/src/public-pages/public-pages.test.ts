import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer({ PUBLIC_URL: 'https://jobs.example.com' });

async function visit(path: string) {
  const response = await fetch(server.url + path);
  return { status: response.status, text: await response.text() };
}

const postingIn = (page: string) =>
  JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/.exec(page)?.[1] ?? '');

test('an open vacancy has a page with a preview, a JobPosting and a way to apply', async () => {
  const admin = await server.employer();
  const closesAt = '2099-01-01T10:00:00.000Z';
  const { id, publishedAt } = await admin.publish({
    description: 'You will:\n- Care\n- Teach',
    remote: true,
    type: 'part',
    salaryMin: 18.75,
    salaryMax: 20,
    currency: 'USD',
    salaryPeriod: 'hour',
    closesAt,
  });
  const { status, text } = await visit(`/public/jobs/${id}`);
  expect(status).toBe(200);
  expect(text).toContain('<meta property="og:title" content="Registered Nurse at Larkfield Health">');
  expect(text).toContain(`href="/sign-up?next=%2Fjobs%2F${id}"`);
  expect(postingIn(text)).toMatchObject({
    title: 'Registered Nurse',
    description: '<p>You will:</p><ul><li>Care</li><li>Teach</li></ul>',
    url: `https://jobs.example.com/public/jobs/${id}`,
    datePosted: publishedAt,
    validThrough: closesAt,
    employmentType: 'PART_TIME',
    hiringOrganization: { name: 'Larkfield Health' },
    jobLocation: { address: { addressLocality: 'Portland' } },
    jobLocationType: 'TELECOMMUTE',
    applicantLocationRequirements: { name: 'Portland' },
    baseSalary: { currency: 'USD', value: { minValue: 18.75, maxValue: 20, unitText: 'HOUR' } },
  });
});

test('what members wrote stays text', async () => {
  const written = '</script><b class="x">R&D</b>';
  const admin = await server.employer(written);
  const { id } = await admin.publish({
    title: written,
    description: written,
    location: written,
    fieldTags: [written],
  });
  const job = await visit(`/public/jobs/${id}`);
  const organization = await visit(`/public/organizations/${admin.orgId}`);
  expect(job.text + organization.text).not.toContain('<b ');
  expect(postingIn(job.text).title).toBe(written);
  expect(postingIn(job.text).description).not.toContain('<b ');
  expect(organization.text).not.toContain('<script');
});

test('only open vacancies are shown or listed', async () => {
  const admin = await server.employer();
  const [draft, open, closed] = [await admin.draft(), await admin.publish(), await admin.publish()];
  await admin.ok('POST', `/vacancies/${closed.id}/close`);

  expect(await visit(`/public/jobs/${draft.id}`)).toEqual(await visit(`/public/jobs/${randomUUID()}`));
  expect(await visit('/public/jobs/nonsense')).toMatchObject({
    status: 404,
    text: expect.stringContaining('<h1>'),
  });
  expect(await visit(`/public/jobs/${closed.id}`)).toEqual({
    status: 410,
    text: expect.not.stringContaining('JobPosting'),
  });
  for (const path of [`/public/organizations/${admin.orgId}`, '/sitemap.xml', `/sitemap-${draft.id}.xml`]) {
    const { text } = await visit(path);
    expect([draft, open, closed].map(({ id }) => text.includes(id))).toEqual([false, true, false]);
  }
  expect((await visit('/robots.txt')).text).toContain('Sitemap: https://jobs.example.com/sitemap.xml');
});

test("a JobPosting's country comes from its location, or else from its currency", async () => {
  const admin = await server.employer();
  const cases = [
    ['Leeds, UK', 'USD', 'GB'],
    ['Berlin, Germany', 'EUR', 'DE'],
    ['Austin, TX 78701', null, 'US'],
    ['42-09 28th Street, N.Y.', null, 'US'],
    ['Atlanta, Georgia', 'USD', 'US'],
    ['Zürich', 'CHF', 'CH'],
    ['Perth, WA', 'AUD', 'AU'],
    ['Lyon', 'EUR', undefined],
  ];
  for (const [location, currency, country] of cases) {
    const { id } = await admin.publish({ location, currency, remote: false, salaryMin: 50_000 });
    const { address } = postingIn((await visit(`/public/jobs/${id}`)).text).jobLocation;
    expect([address.addressLocality, address.addressCountry]).toEqual([location, country]);
  }
});
