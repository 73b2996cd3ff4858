"""Make received submissions immutable, and their events and the audit log append-only"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME
                USING ERRCODE = 'integrity_constraint_violation';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER refuse_content_update BEFORE UPDATE ON submissions FOR EACH ROW
        WHEN (to_jsonb(OLD) - 'state' IS DISTINCT FROM to_jsonb(NEW) - 'state')
        EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE ON submissions
        EXECUTE FUNCTION refuse_change()
    """)
    for table_name in ["submission_events", "audit_entries"]:
        op.execute(f"""
            CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table_name}
            EXECUTE FUNCTION refuse_change()
        """)
