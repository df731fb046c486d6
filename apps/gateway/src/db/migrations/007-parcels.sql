-- Task files as they were last assembled. Losing a row costs assembling it again.
create unlogged table parcels (
  task_id text collate "C" primary key,
  revision bigint not null,
  format text not null,
  packed_at timestamptz not null,
  label json not null,
  file text not null
) with (toast_tuple_target = 8160);
alter table parcels alter file set storage external;

-- A technician's cursor then stays in its row too.
alter table sync_cursors set (toast_tuple_target = 8160);
