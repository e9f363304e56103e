export default /* sql */ `
create table account (
  id uuid primary key,
  created_at timestamptz not null default now(),
  currency text not null default 'USD',
  style text not null default 'bargain',
  budget_min bigint not null default 0,
  budget_max bigint not null default 10000,
  preferred_categories text[] not null default '{}',
  department text not null default 'all',
  onboarded boolean not null default false,
  consent boolean not null default false
);
`;
