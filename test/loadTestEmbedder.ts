export { loadEmbedder as loadTestEmbedder } from "@/services/embedding/loadEmbedder";
