export default /* sql */ `
alter table account add known_size_only boolean not null default false;

alter table scan
  add choice_times jsonb not null default '{}',
  add person integer;
`;
