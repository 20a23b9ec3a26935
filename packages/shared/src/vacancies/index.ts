export * from './pay';
export * from './routes';
export * from './vacancies';
