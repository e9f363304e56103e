export default /* sql */ `
alter table product add found_for text, add found_url text, add found_at timestamptz;
create index on product (found_at) where found_at is not null;

create or replace view product_terms as
  select id as product_id, group_id, shop_id, price, coalesce(dearest, price) as dearest, available, second_hand,
    category, tier, case when department = 'all' and not unisex then seen_department else department end as department,
    currency, size_prices, found_for
  from product cross join lateral (
    select max(price) as dearest, jsonb_object_agg(key, price) as size_prices from (
      select key, min((size -> 'price')::bigint) as price
      from jsonb_array_elements(sizes) size, jsonb_array_elements_text(size -> 'keys') key group by key
    ) cheapest
  ) sized;
alter table product_vector add found_for text;

create table outside_request (
  key text primary key,
  state text not null,
  request jsonb,
  reply text,
  product_ids uuid[] not null,
  asked_at timestamptz not null,
  due_at timestamptz not null,
  claimed_until timestamptz
);
create index on outside_request (asked_at);

create table outside_usage (
  single boolean primary key default true check (single),
  day text not null,
  searches integer not null,
  paused_until timestamptz not null
);
insert into outside_usage values (true, '', 0, 'epoch');

create table outside_share (
  user_id uuid primary key references account on delete cascade,
  day text not null,
  searches integer not null
);
`;
