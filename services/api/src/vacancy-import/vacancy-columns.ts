import type { ColumnRule } from '../tables';

function column(label: string, names: string, extra: Partial<ColumnRule> = {}): ColumnRule {
  return { label, names: names.split(', '), ...extra };
}

export const VACANCY_COLUMNS = {
  title: column(
    'Title',
    'Business title, Job title, Title, Position title, Position, Role, Vacancy, Job name, Job',
    { required: true },
  ),
  organization: column(
    'Organization',
    'Organization, Organisation, Agency, Company, Company name, Employer, Hiring organization',
  ),
  description: column(
    'Description',
    'Job description, Description, About the role, Details, Summary, Responsibilities',
  ),
  requirements: column(
    'Requirements',
    'Requirements, Job requirements, Qualifications, Minimum qual requirements, Minimum qualifications, Preferred qualifications, Preferred skills',
    { gathers: true },
  ),
  fieldTags: column('Fields', 'Field tags, Tags, Job category, Category, Categories, Field, Job function'),
  location: column('Location', 'Location, Work location, Job location, City, Place, Office'),
  remote: column('Remote', 'Remote, Is remote, Workplace type, Workplace, Work mode'),
  type: column(
    'Employment type',
    'Employment type, Job type, Full-time/part-time indicator, Contract type, Work type, Type',
  ),
  salaryMin: column(
    'Pay from',
    'Salary range from, Salary from, Min salary, Minimum salary, Pay min, Min pay',
  ),
  salaryMax: column('Pay to', 'Salary range to, Salary to, Max salary, Maximum salary, Pay max, Max pay'),
  salary: column(
    'Pay in one cell',
    'Salary, Salary range, Pay, Pay range, Compensation, Annual salary, Hourly rate, Day rate, Rate, Wage',
  ),
  salaryPeriod: column('Pay period', 'Salary frequency, Pay frequency, Period, Per'),
  currency: column('Currency', 'Salary currency, Pay currency'),
  mustHave: column('Must-have skills', 'Required skills, Skills'),
  niceToHave: column('Nice-to-have skills', 'Optional skills'),
  minYears: column('Minimum years', 'Years of experience, Minimum experience'),
  closesAt: column(
    'Closing date',
    'Post until, Closes, Close date, Deadline, Application deadline, Apply by, Valid through, Expires, Expiry date',
  ),
  reference: column('Your reference', 'Job ID, Reference, Ref, Requisition ID, Job number, Job code, ID'),
};
export type VacancyField = keyof typeof VACANCY_COLUMNS;
