export default /* sql */ `
alter table product
  add stated_cut jsonb not null default '{}',
  add cut jsonb not null default '{}';
`;
