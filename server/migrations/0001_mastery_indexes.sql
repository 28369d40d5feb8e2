DROP INDEX "materials_topic_id_index";--> statement-breakpoint
CREATE INDEX "material_progress_finished" ON "material_progress" USING btree ("student_id","material_id") WHERE "material_progress"."finished";--> statement-breakpoint
CREATE INDEX "materials_topic_id_id_index" ON "materials" USING btree ("topic_id","id");