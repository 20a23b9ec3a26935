export * from './pay';
export * from './questions';
export * from './routes';
export * from './vacancies';
export * from './typed-pay';
