SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE rentals
  ADD "sentOn" date,
  -- Each side's report of the latest problem, as { by, note, at }.
  ADD problems jsonb NOT NULL DEFAULT '[]',
  -- An admin ended it while the piece was out, which paused the listing.
  ADD "pausedPiece" boolean NOT NULL DEFAULT false,
  ADD version integer NOT NULL DEFAULT 1,
  ADD "borrowerUnseen" boolean NOT NULL DEFAULT false,
  ADD "lenderUnseen" boolean NOT NULL DEFAULT false,
  -- Its place in Orders, which the server works out when it next starts.
  ADD place integer;

UPDATE rentals SET "sentOn" = (
  (jsonb_path_query_first(timeline, '$[*] ? (@.status == "shipped")') ->> 'at')::timestamptz
  AT TIME ZONE coalesce((
    SELECT z.name FROM club_settings s JOIN pg_timezone_names z ON z.name = s.value
    WHERE s.name = 'timeZone'), 'UTC'))::date
WHERE timeline @> '[{"status": "shipped"}]';

UPDATE rentals SET problems = jsonb_build_array(jsonb_build_object(
  'by', CASE "problemBy" WHEN "borrowerId" THEN 'borrower' WHEN "lenderId" THEN 'lender' ELSE 'club' END,
  'note', "problemNote", 'at', "problemAt"))
WHERE "problemNote" IS NOT NULL;
ALTER TABLE rentals DROP "problemBy", DROP "problemNote";

DROP INDEX "rentals_borrowerId_id_idx", "rentals_lenderId_id_idx", "rentals_paymentRef_idx";
CREATE INDEX ON rentals ("borrowerId", place, id);
CREATE INDEX ON rentals ("lenderId", place, id);
CREATE INDEX ON rentals (id) WHERE place IS NULL;
CREATE INDEX ON rentals ("borrowerId") WHERE "borrowerUnseen";
CREATE INDEX ON rentals ("lenderId") WHERE "lenderUnseen";
CREATE INDEX ON rentals ("createdAt") WHERE status = 'requested';
