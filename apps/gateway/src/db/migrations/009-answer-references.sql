-- A checklist's answers all name one task, elevator and author, and a foreign key would look each of the three up again
-- for every answer. So the keys are on this table, which has a row for whatever answers name.
create table answer_references (
  task_id text collate "C" not null references tasks,
  elevator_id text collate "C" not null references elevators,
  by text collate "C" not null references employees,
  primary key (task_id, elevator_id, by)
);
insert into answer_references select distinct task_id, elevator_id, by from answers;

create function note_answer_references() returns trigger language plpgsql as $$
begin
  insert into answer_references select distinct task_id, elevator_id, "by" from written on conflict do nothing;
  return null;
end $$;

create trigger note_inserted after insert on answers referencing new table as written
  for each statement execute function note_answer_references();
create trigger note_updated after update on answers referencing new table as written
  for each statement execute function note_answer_references();

alter table answers
  drop constraint answers_task_id_fkey, drop constraint answers_elevator_id_fkey, drop constraint answers_by_fkey;
