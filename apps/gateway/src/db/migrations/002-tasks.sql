create type task_status as enum ('assigned', 'in_progress', 'awaiting_approval', 'completed');

-- Revisions are random, so they say nothing about order and stay right however commits overlap.
create function new_revision() returns bigint language sql volatile
  return ('x' || left(md5(gen_random_uuid()::text), 16))::bit(64)::bigint;

create table clients (
  id text collate "C" primary key,
  name text not null,
  whatsapp_number text check (whatsapp_number ~ '^\+[1-9][0-9]{5,14}$'),
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  contract_no text not null,
  language language,
  search_key text not null
);

create table elevators (
  id text collate "C" primary key,
  client_id text collate "C" not null references clients,
  qr_code text collate "C" not null unique deferrable initially deferred,
  label text not null,
  model text not null
);
create index elevators_client on elevators (client_id);

-- A code still matches in the tasks that were pushed before it was retired.
create table retired_qr_codes (
  elevator_id text collate "C" not null references elevators,
  qr_code text collate "C" not null,
  retired_at timestamptz not null,
  primary key (elevator_id, qr_code)
);

create table checklist_templates (
  id text collate "C" not null,
  version integer not null check (version >= 0),
  items json not null,
  primary key (id, version)
);

create table tasks (
  id text collate "C" primary key,
  client_id text collate "C" not null references clients,
  elevator_ids text[] collate "C" not null check (cardinality(elevator_ids) > 0),
  assignee_id text collate "C" not null references employees,
  former_assignee_ids text[] collate "C" not null default '{}',
  visit_type text not null check (visit_type in ('routine', 'emergency', 'inspection')),
  scheduled_at timestamptz not null,
  reported_at timestamptz,
  status task_status not null default 'assigned',
  cancelled boolean not null default false,
  checklist_template_id text collate "C" not null,
  notes text not null,
  call_out json,
  frozen json,
  completed_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  version integer not null default 1,
  revision bigint not null default new_revision(),
  check ((frozen is not null) = (status in ('awaiting_approval', 'completed'))),
  check ((completed_at is not null) = (status = 'completed'))
) with (fillfactor = 85);
create index tasks_open on tasks (assignee_id, scheduled_at) where completed_at is null and not cancelled;
create index tasks_started on tasks (assignee_id, scheduled_at) where status in ('in_progress', 'awaiting_approval');
create index tasks_completed on tasks (assignee_id, completed_at) where completed_at is not null;
create index tasks_open_at_client on tasks (client_id) where completed_at is null;

create table notifications (
  id uuid not null default gen_random_uuid(),
  task_id text collate "C" not null references tasks,
  seq bigint generated always as identity,
  employee_id text collate "C" not null references employees,
  kind text not null check (kind in ('task_assigned', 'task_returned')),
  at timestamptz not null,
  primary key (task_id, seq)
);
