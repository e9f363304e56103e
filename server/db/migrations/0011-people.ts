export default /* sql */ `
alter table scan add column people jsonb not null default '[]';
`;
