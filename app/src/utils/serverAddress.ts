import {plainText} from '@feed-erp/domain';
import {z} from 'zod';

const HOST_PORT_PATH = /^https:\/\/(?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?(?:\/[\w./~-]*)?$/;

/** A server's address as typed, with or without `https://`, in the one spelling under which its data is kept. */
export const serverAddress = z
    .string()
    .overwrite(plainText)
    .min(1, {error: 'Required', abort: true})
    .refine(typed => !/^http:/i.test(typed), {error: 'The server must use https://', abort: true})
    .overwrite(typed => typed.replace(/^(?:https:\/\/)?([^/]*)/i, (_, host: string) => `https://${host.toLowerCase()}`))
    .overwrite(url => url.replace(/\/+$/, ''))
    .regex(HOST_PORT_PATH, 'Enter an address, such as feeds.example.com:8443');
