create type language as enum ('ar', 'en', 'bn', 'ml');

create table employees (
  id text collate "C" primary key,
  -- Deferred, so that one push may swap two people's codes or name a supervisor who comes later in it.
  employee_code text not null unique deferrable initially deferred,
  name text not null,
  role text not null check (role in ('technician', 'supervisor')),
  supervisor_id text collate "C" references employees deferrable initially deferred check (supervisor_id <> id),
  language language not null,
  active boolean not null,
  whatsapp_number text check (whatsapp_number ~ '^\+[1-9][0-9]{5,14}$'),
  password_hash text,
  search_key text not null
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  employee_id text collate "C" not null references employees,
  install_id text not null,
  model text not null,
  status text not null default 'bound' check (status in ('bound', 'blocked')),
  bound_at timestamptz not null,
  last_seen_at timestamptz not null,
  unsent_count integer not null default 0 check (unsent_count >= 0),
  unbound_at timestamptz
);
create unique index devices_one_binding on devices (employee_id) where unbound_at is null;
create index devices_blocked on devices (install_id) where status = 'blocked' and unbound_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  device_id uuid not null references devices,
  last_active_at timestamptz not null,
  revoked boolean not null default false
);
create index sessions_device on sessions (device_id);

create unlogged table sign_in_failures (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);
