-- worker_id matches graphile_worker.jobs.locked_by.
CREATE TABLE job_heartbeats (
  worker_id text PRIMARY KEY,
  recorded_at timestamptz(3) NOT NULL
);
