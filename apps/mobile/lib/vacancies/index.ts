export * from './ad-advice';
export * from './ad-form';
export * from './own-vacancies';
export * from './vacancy-import';
