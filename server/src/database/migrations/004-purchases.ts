export default `
  create table purchases (
    id uuid primary key default gen_random_uuid(),
    user_id uuid references users on delete set null,
    store text not null check (store in ('apple', 'google', 'local')),
    provider_ref text not null,
    status text not null check (status in ('pending', 'paid', 'failed', 'refunded')),
    status_at timestamptz(3) not null,
    is_sandbox boolean not null default false,
    amount_minor bigint,
    currency text,
    acknowledge_at timestamptz,
    created_at timestamptz(3) not null default now(),
    unique (store, provider_ref)
  );
  create index on purchases (user_id);
  create index on purchases (acknowledge_at) where acknowledge_at is not null;

  create table refund_polls (
    store text primary key,
    due_at timestamptz not null
  );
`;
