export default /* sql */ `
create table shop (
  id uuid primary key,
  name text not null,
  source text not null,
  sample boolean not null default false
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
  image_key text not null
);
`;
