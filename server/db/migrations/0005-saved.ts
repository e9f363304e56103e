// The phone chooses ids, so each key includes the user: one user's id never collides with another's.
// product_id has no foreign key, because what was saved outlives the catalogue's row.
export default /* sql */ `
create table signal (
  user_id uuid not null references account on delete cascade,
  id uuid not null,
  product_id uuid not null,
  tier text not null,
  category text not null,
  event text not null,
  at timestamptz not null,
  primary key (user_id, id)
);
create index on signal (user_id, at, id);
create index on signal (user_id, product_id) where event = 'dismiss';

create table favourite (
  user_id uuid not null references account on delete cascade,
  id uuid not null,
  product_id uuid not null,
  snapshot jsonb not null,
  image_key text not null,
  saved_at timestamptz not null,
  primary key (user_id, id),
  unique (user_id, product_id)
);
create index on favourite (user_id, saved_at, id);
create index on favourite (image_key);

create table collection (
  user_id uuid not null references account on delete cascade,
  id uuid not null,
  name text not null,
  name_key text not null,
  description text,
  entry_count integer not null default 0,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (user_id, id),
  constraint collection_name_unique unique (user_id, name_key)
);
create index on collection (user_id, created_at, id);

create table collection_entry (
  user_id uuid not null,
  collection_id uuid not null,
  id uuid not null,
  product_id uuid,
  snapshot jsonb,
  image_key text,
  -- Deferred, so that an account's scans and entries can go in either order.
  scan_id uuid references scan deferrable initially deferred,
  ref_id uuid not null generated always as (coalesce(product_id, scan_id)) stored,
  added_at timestamptz not null,
  primary key (user_id, collection_id, id),
  unique (user_id, ref_id, collection_id),
  foreign key (user_id, collection_id) references collection on delete cascade,
  check (num_nonnulls(product_id, snapshot, image_key) = case when scan_id is null then 3 else 0 end)
);
create index on collection_entry (user_id, collection_id, added_at, id);
create index on collection_entry (user_id, collection_id, added_at, id) where image_key is not null;
create index on collection_entry (scan_id) where scan_id is not null;
create index on collection_entry (image_key) where image_key is not null;
`;
