-- A batch's entries land on the few pages that hold their author's.
alter table outbox_entries drop constraint outbox_entries_pkey, add primary key (employee_id, id);

drop index elevators_client, tasks_completed;
create index elevators_client on elevators (client_id, id);

-- The archive is searched in this index alone, which is right because no task in it can be a cancelled one.
create index tasks_completed on tasks (assignee_id, completed_at, id) include (client_id) where completed_at is not null;
alter table tasks add check (not (cancelled and status = 'completed'));

-- Every poll looks here once for each open task.
create index history_revisions_hashed on history_revisions using hash (client_id);
