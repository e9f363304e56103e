export default /* sql */ `
create table scan (
  id uuid primary key,
  user_id uuid not null references account on delete cascade,
  created_at timestamptz not null,
  source_type text not null,
  source_url text,
  photo_key text not null,
  photo_width integer not null,
  photo_height integer not null,
  listed boolean not null default true,
  attempt_id uuid not null,
  deadline timestamptz not null,
  started_at timestamptz,
  status text not null default 'pending',
  error_code text,
  revision integer not null default 1,
  items jsonb not null default '[]',
  recipe_version text,
  probes jsonb
);
create index on scan (user_id, listed, created_at, id);
create index on scan (deadline) where status in ('pending', 'analysing');
create index on scan (started_at);
create index on scan (user_id) where not listed;
create index on scan (recipe_version);

create table scan_attempt (
  id uuid primary key,
  user_id uuid not null references account on delete cascade,
  at timestamptz not null,
  counted boolean not null
);
create index on scan_attempt (user_id, at);

create table stray_photo (
  key text primary key,
  remove_at timestamptz not null
);

create table claude_usage (
  day date primary key,
  calls integer not null
);

-- A trigger, so that a scan deleted along with its account is announced too.
create function announce_scan() returns trigger language plpgsql as $$
begin
  perform pg_notify('scan_changed', old.id::text);
  if tg_op = 'DELETE' or new.status in ('failed', 'cancelled') then
    perform pg_notify('attempt_stopped', old.attempt_id::text);
  end if;
  return null;
end $$;
create trigger announce after update of revision or delete on scan
  for each row when (old.status in ('pending', 'analysing')) execute function announce_scan();
`;
