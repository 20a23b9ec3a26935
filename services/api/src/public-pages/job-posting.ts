import { publicLinks } from '@rung/shared/links';
import type { EmploymentType } from '@rung/shared/vacancies';
import type { OrganizationRow } from '../organizations/organizations.tables';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { countryNamedIn, countryOfCurrency } from './countries';
import { proseMarkup } from './markup';

const EMPLOYMENT_TYPES: Record<EmploymentType, string> = {
  full: 'FULL_TIME',
  part: 'PART_TIME',
  contract: 'CONTRACTOR',
  internship: 'INTERN',
};

function baseSalary({ salaryMin, salaryMax, currency, salaryPeriod }: VacancyRow): object | undefined {
  if (salaryMin === null && salaryMax === null) return undefined;
  return {
    '@type': 'MonetaryAmount',
    currency: currency ?? undefined,
    value: {
      '@type': 'QuantitativeValue',
      minValue: salaryMin ?? undefined,
      maxValue: salaryMax ?? undefined,
      unitText: salaryPeriod.toUpperCase(),
    },
  };
}

function whereabouts({ location, remote, currency }: VacancyRow, organization: OrganizationRow): object {
  const place = /^(remote)?$/i.test(location) ? organization.location : location;
  // Remote work is often paid in another country's money.
  const country =
    countryNamedIn(place ?? '') ?? (currency && !remote ? countryOfCurrency(currency) : undefined);
  const area = country
    ? { '@type': 'Country', name: country }
    : { '@type': 'AdministrativeArea', name: place };
  return {
    ...(place && {
      jobLocation: {
        '@type': 'Place',
        address: { '@type': 'PostalAddress', addressLocality: place, addressCountry: country },
      },
    }),
    ...(remote && { jobLocationType: 'TELECOMMUTE' }),
    ...(remote && place && { applicantLocationRequirements: area }),
  };
}

/** An open vacancy as a schema.org JobPosting. */
export function jobPosting(
  vacancy: VacancyRow,
  organization: OrganizationRow,
  absolute: (path: string) => string,
): object {
  return {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title: vacancy.title,
    // Search engines read this one property as HTML.
    description: proseMarkup(`${vacancy.description}\n\n${vacancy.requirements}`.trim() || vacancy.title)
      .source,
    url: absolute(publicLinks.job(vacancy.id)),
    datePosted: vacancy.publishedAt,
    validThrough: vacancy.closesAt ?? undefined,
    employmentType: EMPLOYMENT_TYPES[vacancy.type],
    hiringOrganization: {
      '@type': 'Organization',
      name: organization.name,
      sameAs: organization.website ?? absolute(publicLinks.organization(organization.id)),
      logo: organization.logoUrl ? absolute(organization.logoUrl) : undefined,
    },
    baseSalary: baseSalary(vacancy),
    ...whereabouts(vacancy, organization),
  };
}
