"""Sums of the finance entries by month, maintained by a trigger."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# search_path is fixed so that the copy of the schema in which a restore is staged writes its own
# table. The upsert adds to the locked row, so concurrent transactions lose no update.
CREATE_FUNCTION = """
CREATE FUNCTION update_finance_monthly_sum() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    IF TG_OP = 'TRUNCATE' THEN
        DELETE FROM finance_monthly_sum;
        RETURN NULL;
    END IF;
    INSERT INTO finance_monthly_sum AS stored
        (month_start, fund_id, destination_fund_id, type, category, amount_sen, entry_count)
    SELECT
        date_trunc('month', date::timestamp)::date AS month_start,
        fund_id, destination_fund_id, type, category, sum(sign * amount_sen), sum(sign)
    FROM (
        SELECT -1 AS sign, OLD.* WHERE TG_OP <> 'INSERT'
        UNION ALL
        SELECT 1, NEW.* WHERE TG_OP <> 'DELETE'
    ) AS entry
    WHERE deleted_at IS NULL
    GROUP BY month_start, fund_id, destination_fund_id, type, category
    ON CONFLICT (month_start, fund_id, destination_fund_id, type, category) DO UPDATE SET
        amount_sen = stored.amount_sen + excluded.amount_sen,
        entry_count = stored.entry_count + excluded.entry_count;
    RETURN NULL;
END
$$
"""
CREATE_TRIGGERS = """
CREATE TRIGGER sum_changed_entry AFTER INSERT OR UPDATE OR DELETE ON finance_entry
    FOR EACH ROW EXECUTE FUNCTION update_finance_monthly_sum();
CREATE TRIGGER sum_truncated_entries AFTER TRUNCATE ON finance_entry
    FOR EACH STATEMENT EXECUTE FUNCTION update_finance_monthly_sum()
"""
SUM_EXISTING_ENTRIES = """
INSERT INTO finance_monthly_sum
    (month_start, fund_id, destination_fund_id, type, category, amount_sen, entry_count)
SELECT
    date_trunc('month', date::timestamp)::date AS month_start,
    fund_id, destination_fund_id, type, category, sum(amount_sen), count(*)
FROM finance_entry
WHERE deleted_at IS NULL
GROUP BY month_start, fund_id, destination_fund_id, type, category
"""


def upgrade() -> None:
    op.create_table(
        "finance_monthly_sum",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("destination_fund_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("category", sa.String(32), nullable=True),
        sa.Column("amount_sen", sa.BigInteger(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_finance_monthly_sum")),
    )
    op.create_index(
        "ix_finance_monthly_sum_group",
        "finance_monthly_sum",
        ["month_start", "fund_id", "destination_fund_id", "type", "category"],
        unique=True,
        postgresql_nulls_not_distinct=True,
    )
    op.drop_index("ix_finance_entry_destination_sum")
    op.drop_index("ix_finance_entry_fund_sum")
    op.create_index(
        "ix_finance_entry_category", "finance_entry", ["category", "date", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_finance_entry_destination_fund_id"), "finance_entry", ["destination_fund_id"]
    )
    op.create_index(op.f("ix_finance_entry_fund_id"), "finance_entry", ["fund_id"])
    op.execute(CREATE_FUNCTION)
    op.execute(CREATE_TRIGGERS)
    op.execute(SUM_EXISTING_ENTRIES)
