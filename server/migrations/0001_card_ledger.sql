CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'card_transactions is append-only: % is not allowed', TG_OP;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER card_transactions_append_only
BEFORE UPDATE OR DELETE ON card_transactions
FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();
