export default /* sql */ `
create extension if not exists vector;

create table recipe (
  version text primary key,
  definition jsonb not null
);

create table product_vector (
  product_id uuid not null references product on delete cascade,
  version text not null references recipe on delete cascade,
  embedding halfvec storage plain not null,
  primary key (version, product_id)
);
`;
