export default /* sql */ `
drop function closest_products, styles_changed_since;
drop function note_offer, note_vector cascade;
drop table style_change;
alter table product rename style_id to group_id;
`;
