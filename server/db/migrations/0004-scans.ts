export default /* sql */ `
create table scan (
  id uuid primary key,
  user_id uuid not null references account on delete cascade
);
`;
