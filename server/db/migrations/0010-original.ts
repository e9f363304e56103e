export default /* sql */ `
alter table scan add original jsonb;
`;
