export default /* sql */ `
alter table product add unisex boolean not null default false;

alter table shop
  add size_system text,
  add table_end jsonb,
  add loss_accepted_at timestamptz,
  add pictures_checked_at timestamptz;
update shop set loss_accepted_at = refreshed_at, pictures_checked_at = refreshed_at;
`;
