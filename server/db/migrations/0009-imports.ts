export default /* sql */ `
alter table shop
  add failing_since timestamptz,
  add shrunk_at timestamptz,
  add shrunk_by integer,
  add headers jsonb,
  add columns jsonb;
update shop set failing_since = attempted_at where error is not null;

-- A product now keeps its vector until a worker has made the next.
drop function forget_vectors cascade;

create index on favourite (product_id);
create index on collection_entry (product_id);

create table vector_due (
  product_id uuid not null references product on delete cascade,
  version text collate "C" not null references recipe on delete cascade,
  shop_id uuid references shop on delete cascade,
  turn bigserial,
  awaited boolean not null,
  lost boolean not null default false,
  claimed_until timestamptz,
  primary key (product_id, version)
);
create index on vector_due (version, turn) where not lost;
create index on vector_due (shop_id, turn);
create index on vector_due (version) where awaited and not lost;
`;
