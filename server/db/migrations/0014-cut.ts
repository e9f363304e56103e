export default /* sql */ `
alter table product
  add stated_cut jsonb not null default '{}',
  add cut jsonb not null default '{}',
  add seen_department text not null default 'all';

-- A picture speaks only where the shop does not. It has a column of its own, so that no refresh undoes it.
create or replace view product_terms as
  select id as product_id, group_id, shop_id, price, coalesce(dearest, price) as dearest, available, second_hand,
    category, tier, case when department = 'all' and not unisex then seen_department else department end as department,
    currency, size_prices
  from product cross join lateral (
    select max(price) as dearest, jsonb_object_agg(key, price) as size_prices from (
      select key, min((size -> 'price')::bigint) as price
      from jsonb_array_elements(sizes) size, jsonb_array_elements_text(size -> 'keys') key group by key
    ) cheapest
  ) sized;
`;
