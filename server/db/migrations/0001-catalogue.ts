export default /* sql */ `
create table shop (
  id uuid primary key,
  name text not null,
  source text not null,
  sample boolean not null default false,
  currency text,
  tier text,
  site text,
  importing boolean not null default false,
  attempted_at timestamptz,
  refreshed_at timestamptz,
  error text,
  pictures_to_retry integer not null default 0
);

create table product (
  id uuid primary key,
  shop_id uuid references shop on delete set null,
  sku text not null,
  style_id uuid not null,
  title text not null,
  retailer text not null,
  category text not null,
  kind text,
  department text not null,
  tier text not null,
  currency text not null,
  price bigint not null,
  available boolean not null,
  product_url text not null,
  image_key text not null,
  image_version text not null default '',
  digest text not null default '',
  regular_price bigint,
  sale_price bigint,
  sale_starts_at timestamptz,
  sale_ends_at timestamptz,
  reprice_at timestamptz,
  gone_at timestamptz
);
create index on product (shop_id, id);
create index on product (image_key);
create index on product (reprice_at) where reprice_at is not null;
create index on product (gone_at) where gone_at is not null;

create table picture (
  key text primary key,
  stored_at timestamptz not null
);

create table exchange_rates (
  single boolean primary key default true check (single),
  date text not null,
  per_euro jsonb not null
);
`;
