export * from './PagedSection';
export * from './PeopleSearch';
export * from './PersonItem';
