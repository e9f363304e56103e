export default /* sql */ `
alter table account
  add sizes jsonb not null default '{}',
  add sizes_offered boolean not null default false,
  add country text,
  add new_only boolean not null default false;

alter table scan add choices jsonb;
`;
