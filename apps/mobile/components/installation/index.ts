export * from './JobCard';
export * from './JobRecords';
