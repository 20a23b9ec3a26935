import { expect, test } from 'vitest';
import { readPastedAd } from './pasted-ad';

test.each([
  [
    'Job title: Line Cook\nCompany: The Inn\nLocation:\nLeeds\nPay: £12.50 an hour',
    ['Line Cook', 'The Inn', 'Leeds', 12.5, 12.5, 'GBP', 'hour'],
  ],
  [
    'Acme logo\nShare\nSenior Data Analyst\nAcme, Inc. · Austin, TX (Hybrid) · 2 days ago\n$95K/yr - $120K/yr\nAbout the job\nWe raised $40 million.',
    ['Senior Data Analyst', 'Acme, Inc.', 'Austin, TX (Hybrid)', 95_000, 120_000, 'USD', 'year'],
  ],
  [
    'Welder at Northgate Steel\nRemote\nYou have 5 years of experience.\nSalary 55-70k',
    ['Welder', 'Northgate Steel', 'Remote', 55_000, 70_000, null, 'year'],
  ],
  [
    'Fernhollow College is hiring a Nurse Educator to join our team of 12.',
    ['Nurse Educator', 'Fernhollow College', null, null, null, null, 'year'],
  ],
  [
    'Barista\nBean There\n4.2\nPortland, OR 97201\nUp to $19 an hour - Part-time',
    ['Barista', 'Bean There', 'Portland, OR 97201', null, 19, 'USD', 'hour'],
  ],
])('reads %j', (ad, facts) => {
  const { title, organization, location, salaryMin, salaryMax, currency, salaryPeriod } = readPastedAd(ad);
  expect([title, organization, location, salaryMin, salaryMax, currency, salaryPeriod]).toEqual(facts);
});

test("keeps the ad's link", () => {
  expect(readPastedAd('Cook\nApply (https://inn.example/jobs/4).').url).toBe('https://inn.example/jobs/4');
});
