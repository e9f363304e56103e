export default /* sql */ `
create table account (
  id uuid primary key,
  apple_subject text unique,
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

create table apple_grant (
  user_id uuid not null references account on delete cascade,
  client_id text not null,
  refresh_token text not null,
  primary key (user_id, client_id)
);

create table session (
  token_hash text primary key,
  user_id uuid not null references account on delete cascade,
  used_at timestamptz not null
);
create index on session (user_id);

create table entitlement (
  user_id uuid primary key references account on delete cascade,
  status text not null,
  plan text,
  expires_at timestamptz,
  trial_used boolean not null,
  read_at timestamptz not null
);

create unlogged table rate_window (
  key_hash text primary key,
  attempts integer not null,
  ends_at timestamptz not null
);
`;
