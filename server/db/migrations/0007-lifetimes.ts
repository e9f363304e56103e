export default /* sql */ `
-- A deleted account's sessions stay, naming nobody, so that each of its phones can be told.
alter table session
  add started_at timestamptz not null default 'epoch',
  alter user_id drop not null,
  drop constraint session_user_id_fkey,
  add constraint session_user_id_fkey foreign key (user_id) references account on delete set null;

-- A dismissal outlasts Clear history, without its time.
alter table signal alter at drop not null;

alter table scan add kept_until timestamptz;

alter table exchange_rates add last_read jsonb;
`;
