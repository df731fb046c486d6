-- What people add to a task. `seq` keeps the order of arrival, since a phone's clock cannot be trusted to.

create table visits (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  template_version integer not null,
  arrive_at timestamptz not null,
  arrive_lat double precision,
  arrive_lng double precision,
  arrive_accuracy_m double precision,
  distance_from_site_m double precision,
  arrive_flags text[] not null,
  depart_at timestamptz check (depart_at > arrive_at),
  depart_lat double precision,
  depart_lng double precision,
  depart_accuracy_m double precision,
  depart_distance_m double precision,
  depart_flags text[] not null,
  depart_late boolean not null,
  flagged_offsite boolean not null,
  clock_skew_s bigint not null,
  flagged_clock boolean not null,
  primary key (task_id, id)
);

create table scans (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  elevator_id text collate "C" references elevators,
  raw_code text not null,
  result text not null check (result in ('match', 'mismatch', 'unknown')),
  scanned_at timestamptz not null,
  check (result <> 'match' or elevator_id is not null),
  primary key (task_id, id)
);

create table answers (
  task_id text collate "C" not null references tasks,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  elevator_id text collate "C" not null references elevators,
  item_key text collate "C" not null,
  value json not null,
  answered_at timestamptz not null,
  primary key (task_id, elevator_id, item_key, late)
);

create table media (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  phase text not null check (phase in ('before', 'after', 'finding')),
  kind text not null check (kind in ('photo', 'video')),
  size_bytes integer not null check (size_bytes > 0),
  duration_s double precision,
  captured_at timestamptz not null,
  lat double precision,
  lng double precision,
  elevator_id text collate "C" references elevators,
  finding_id uuid,
  upload_state text not null check (upload_state in ('queued', 'done')),
  remote_key text,
  sha256 text collate "C",
  file_late boolean not null,
  reused boolean not null,
  check ((upload_state = 'done') = (sha256 is not null and remote_key is not null)),
  check ((phase = 'finding') = (finding_id is not null)),
  unique (id),
  primary key (task_id, id)
);
create index media_content on media (sha256) where sha256 is not null;

create table work_notes (
  task_id text collate "C" not null references tasks,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  text text not null,
  at timestamptz not null,
  primary key (task_id, by, late)
);

create table status_changes (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  "from" task_status not null,
  "to" task_status not null,
  note text not null,
  return_reason text,
  at timestamptz not null,
  alert_state text not null check (alert_state in ('pending', 'sent', 'failed')),
  primary key (task_id, id)
);

create table findings (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  elevator_id text collate "C" not null references elevators,
  severity text not null check (severity in ('advisory', 'repair', 'unsafe')),
  component text,
  answer json,
  -- The same for all findings on one checklist item.
  item_hash text collate "C" generated always as (md5((answer ->> 'itemKey') || (answer -> 'label')::jsonb::text)) stored,
  note text not null,
  part_needed text not null,
  at timestamptz not null,
  check ((component is null) <> (answer is null)),
  primary key (task_id, id)
);
create index findings_elevator on findings (elevator_id, item_hash, seq);

create table repairs (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  finding json not null,
  finding_id uuid generated always as ((finding ->> 'id')::uuid) stored,
  finding_task_id text collate "C" generated always as (finding ->> 'taskId') stored,
  at timestamptz not null,
  primary key (task_id, id)
);
create index repairs_finding on repairs (finding_id);

create table service_states (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  elevator_id text collate "C" not null references elevators,
  out_of_service boolean not null,
  at timestamptz not null,
  primary key (task_id, id)
);
create index service_states_elevator on service_states (elevator_id, seq);

create table holds (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  reason text not null,
  note text not null,
  at timestamptz not null,
  cleared_at timestamptz,
  primary key (task_id, id)
);

create table milestones (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  kind text not null check (kind in ('acknowledged', 'released', 'restored')),
  at timestamptz not null,
  primary key (task_id, id)
);

create table parts (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  name text not null,
  number text not null,
  quantity double precision not null check (quantity > 0),
  elevator_id text collate "C" references elevators,
  at timestamptz not null,
  primary key (task_id, id)
);

create table signatures (
  task_id text collate "C" not null references tasks,
  id uuid not null,
  seq bigint generated always as identity,
  by text collate "C" not null references employees,
  late boolean not null,
  name text not null,
  strokes json not null,
  at timestamptz not null,
  primary key (task_id, id)
);

-- What each submitted task tells the next mechanic about each of its elevators.
create table past_visits (
  elevator_id text collate "C" not null references elevators,
  seq bigint generated always as identity,
  task_id text collate "C" not null references tasks,
  at timestamptz not null,
  content json not null,
  primary key (elevator_id, at, seq)
);

-- `content` is the very text that `fingerprint` is the SHA-256 of.
create table sealed_reports (
  task_id text collate "C" primary key references tasks,
  content text not null,
  fingerprint text not null
);
