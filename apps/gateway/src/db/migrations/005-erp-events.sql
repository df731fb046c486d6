-- `seq` is drawn before the commit, so a lower one can appear after a higher one has been read. It orders one task's
-- events, whose writers hold the task's lock, but cannot serve as the feed's cursor.
create table unnumbered_events (
  seq bigint generated always as identity primary key,
  content json not null
);

-- Events move here once they have committed, and only then get their id.
create table erp_events (
  id bigint primary key,
  content json not null
);
